/** The SVG path of a box around a centre. A radius of half the longer side makes it an ellipse. */
export const roundedBox = ({x, y}: {x: number; y: number}, {width, height, radius}: {width: number; height: number; radius: number}): string => {
  const [rx, ry] = [Math.min(radius, width / 2), Math.min(radius, height / 2)];
  const [across, down] = [width - 2 * rx, height - 2 * ry];
  const corner = (dx: number, dy: number): string => `a${rx} ${ry} 0 0 1 ${dx * rx} ${dy * ry}`;
  return `M${x - across / 2} ${y - height / 2}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}Z`;
};
