export function progressPercent(graded: number, all: number): number {
  return all === 0 ? 0 : Math.floor((graded * 100) / all);
}

/** Whole hundredths add up exactly, where 2.0 + 2.3 in floating point falls short of 4.3. */
export function toHundredths(grade: number): number {
  return Math.round(grade * 100);
}

/** The mean of the grades that are set, rounded half up to one decimal place. */
export function averageGrade(grades: readonly (number | null)[]): number | null {
  const given = grades.filter(grade => grade !== null);
  if (given.length === 0) return null;
  const hundredths = given.reduce((sum, grade) => sum + toHundredths(grade), 0);
  return Math.round(hundredths / (given.length * 10)) / 10;
}
