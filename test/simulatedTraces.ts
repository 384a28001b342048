import {random, randomInt, range} from 'es-toolkit/math';

/** Returns a normally distributed value (Box-Muller). */
function sampleNoise(deviation) {
  const radius = Math.sqrt(-2 * Math.log(1 - Math.random()));
  return deviation * radius * Math.cos(2 * Math.PI * Math.random());
}

/** Moves each point of stroke by Gaussian noise with a deviation of 8 to 15 pt on each axis. */
export function simulateNoisyTrace(stroke) {
  const deviation = random(8, 15);
  return stroke.map(({x, y}) => ({
    x: x + sampleNoise(deviation),
    y: y + sampleNoise(deviation),
  }));
}

/** Returns a path from the start dot of stroke through random points of canvas. */
export function simulateRandomPath(
  stroke,
  canvas,
  pointCount = randomInt(3, 60),
) {
  return [
    stroke[0],
    ...range(pointCount).map(() => ({
      x: canvas.x + random(canvas.width),
      y: canvas.y + random(canvas.height),
    })),
  ];
}
