/** The side of the square that an ear tag is drawn in. A long tag is wider, never taller. */
export const TAG_SIDE = 52;

/** How far down the tag its lettering is centred. */
export const TAG_TEXT_CENTRE = 36;

/** The SVG path of an ear tag. The neck keeps its shape as the body widens. */
export function tagOutline(width: number = TAG_SIDE): string {
  const middle = width / 2;
  const right = width - 1;
  return (
    `M${middle - 6.7} 7.5a6.7 6.7 0 0 1 13.4 0v4.1q0 2.9 2.7 4.1` +
    `L${right - 3.8} 21q3.8 1.7 3.8 5.5v19.7a5 5 0 0 1 -5 5H6a5 5 0 0 1 -5 -5V26.5q0 -3.8 3.8 -5.5` +
    `L${middle - 9.4} 15.7q2.7 -1.2 2.7 -4.1Z`
  );
}

/** The stud hole, on the tag's centre line. */
export const TAG_HOLE = { y: 8.8, radius: 2.4 } as const;
