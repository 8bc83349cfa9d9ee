// Navigation in a browser has no gestures, and their library would slow the first screen.
export {Fill as GestureRoot} from '../Layout';
