import {openModel, ort} from '../../runtime';

/** Runs a model on one picture, given as planes, and returns the outputs by name. */
type Network<Output extends string> = (planes: Float32Array) => Promise<Record<Output, Float32Array>>;

export interface Networks {
  detector: Network<'scores' | 'boxes'>;
  landmarks: Network<'output'>;
  eye: Network<'output'>;
  identity: Network<'output'>;
  passive: Network<'output'>;
}

const openNetwork = async <Output extends string>(file: string, shape: number[]): Promise<Network<Output>> => {
  const session = await openModel(file);
  return async planes => {
    const outputs = await session.run({input: new ort.Tensor('float32', planes, [1, ...shape])});
    return Object.fromEntries(Object.entries(outputs).map(([name, {data}]) => [name, data])) as Record<Output, Float32Array>;
  };
};

export const openNetworks = async (): Promise<Networks> => ({
  detector: await openNetwork('fr_detect.onnx', [3, 240, 320]),
  landmarks: await openNetwork('fr_landmark.onnx', [1, 64, 64]),
  eye: await openNetwork('fr_eye.onnx', [1, 24, 24]),
  identity: await openNetwork('fr_feature.onnx', [3, 112, 112]),
  passive: await openNetwork('fr_liveness.onnx', [3, 128, 128]),
});

/** In place: takes `offset` from every value and divides it by `range`. */
export const normalise = (values: Float32Array, offset: number, range: number): Float32Array => {
  for (let at = 0; at < values.length; at++) values[at] = ((values[at] ?? 0) - offset) / range;
  return values;
};
