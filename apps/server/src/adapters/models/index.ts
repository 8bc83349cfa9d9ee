import type {Services} from '../../ports/services';
import {standInCardReader, standInFaceAnalyser} from '../standIn/models';

export type Models = Pick<Services, 'cardReader' | 'faces'> & {close(): Promise<void>};

export const startModels = (): Models => ({cardReader: standInCardReader({}), faces: standInFaceAnalyser({}), close: async () => undefined});
