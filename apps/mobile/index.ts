import {registerRootComponent} from 'expo';
import './src/config/zod';
import {App} from './src/App';

registerRootComponent(App);
