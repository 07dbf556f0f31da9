/**
 * Returns whether at most `maxEditCount` insertions, deletions, substitutions and adjacent transpositions
 * turn `pattern` into some substring of `text`.
 */
export function containsWithinEdits(text: string, pattern: string, maxEditCount: number): boolean {
  // The first row is all zeros, because the substring may start anywhere.
  let previousRow = new Array<number>(text.length + 1).fill(0);
  let secondPreviousRow = previousRow;
  for (let row = 1; row <= pattern.length; row++) {
    const currentRow = [row];
    let minDistance = row;
    for (let column = 1; column <= text.length; column++) {
      const substitutionCost = pattern[row - 1] === text[column - 1] ? 0 : 1;
      let distance = Math.min(
        previousRow[column]! + 1,
        currentRow[column - 1]! + 1,
        previousRow[column - 1]! + substitutionCost,
      );
      if (row > 1 && column > 1 && pattern[row - 1] === text[column - 2] && pattern[row - 2] === text[column - 1]) {
        distance = Math.min(distance, secondPreviousRow[column - 2]! + 1);
      }
      currentRow.push(distance);
      if (distance < minDistance) minDistance = distance;
    }
    if (minDistance > maxEditCount) return false;
    secondPreviousRow = previousRow;
    previousRow = currentRow;
  }
  return true;
}
