'worklet';

import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkRuntimeEffect,
  type SkShader,
} from '@shopify/react-native-skia';

import type { Size } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';

import { runWithDisposal } from './disposal';
import { renderImage } from './images';

type Sampling = 'nearest' | 'linear' | 'cubic';
export type ShaderInput = [SkImage, Sampling];

/** `inputs` and `uniforms` follow the order of their declarations in `source`. */
export interface ShaderPass {
  source: string;
  size: Size;
  inputs: ShaderInput[];
  uniforms: number[];
}

/** The Keys kernel with a = −0.75, which keeps more detail than Catmull-Rom. */
const CUBIC_SHARPNESS = 0.75;

function compileEffect(source: string): SkRuntimeEffect {
  const effect = Skia.RuntimeEffect.Make(source);
  if (!effect) throw new Error(`Cannot compile the shader source: ${source}`);
  return effect;
}

function createInputShader(image: SkImage, sampling: Sampling): SkShader {
  if (sampling === 'cubic') {
    return image.makeShaderCubic(TileMode.Clamp, TileMode.Clamp, 0, CUBIC_SHARPNESS);
  }
  const filter = sampling === 'linear' ? FilterMode.Linear : FilterMode.Nearest;
  return image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, filter, MipmapMode.None);
}

export function drawPass(canvas: SkCanvas, pass: ShaderPass): void {
  runWithDisposal((track) => {
    const effect = track(compileEffect(pass.source));
    const inputs = pass.inputs.map((input) => track(createInputShader(input[0], input[1])));
    const paint = track(Skia.Paint());
    paint.setShader(track(effect.makeShaderWithChildren(pass.uniforms, inputs)));
    canvas.drawRect({ x: 0, y: 0, width: pass.size.width, height: pass.size.height }, paint);
  });
}

/** Returns the output of `pass`, which the caller disposes. */
export function renderPass(context: ImagingContext, pass: ShaderPass): SkImage {
  return renderImage(context, pass.size, (canvas) => drawPass(canvas, pass));
}
