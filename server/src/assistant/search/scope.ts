// BM25's k1 and b.
const SATURATION = 1;
const LENGTH_EFFECT = 0.6;

// Rarity is judged as if the course had this many more texts on other things. Otherwise the very
// subject of a tiny course would be in all its texts and count for nothing.
const UNRELATED_UNITS = 50;

/**
 * BM25 over the texts of one size, such as all sentences or all sections: its units. For each term
 * of a question, `count` the occurrences and then call `scoreCounted`.
 */
export class Scope {
  private readonly damping: Float32Array;
  private readonly sums: Float32Array;
  private readonly counts: Uint32Array;
  /** Its first `countedLength` items are the units that hold the current term. */
  private readonly counted: Uint32Array;
  private countedLength = 0;
  private questionWeight = 0;
  private scale = 0;

  constructor(lengths: number[]) {
    const average = lengths.reduce((sum, length) => sum + length, 0) / lengths.length;
    this.damping = new Float32Array(lengths).map(
      length => SATURATION * (1 - LENGTH_EFFECT + (LENGTH_EFFECT * length) / average)
    );
    this.sums = new Float32Array(lengths.length);
    this.counts = new Uint32Array(lengths.length);
    this.counted = new Uint32Array(lengths.length);
  }

  reset(): void {
    this.sums.fill(0);
    this.questionWeight = 0;
  }

  count(unit: number, times: number): void {
    const before = this.counts[unit] ?? 0;
    if (before === 0) this.counted[this.countedLength++] = unit;
    this.counts[unit] = before + times;
  }

  forEachCounted(visit: (unit: number, times: number) => void): void {
    for (let index = 0; index < this.countedLength; index += 1) {
      const unit = this.counted[index] ?? 0;
      visit(unit, this.counts[unit] ?? 0);
    }
  }

  rarityOfCounted(): number {
    return this.rarity(this.countedLength);
  }

  scoreCounted(emphasis: number): void {
    const { sums, counts, damping } = this;
    const weight = emphasis * this.rarityOfCounted();
    this.forEachCounted((unit, times) => {
      const match = (times * (SATURATION + 1)) / (times + (damping[unit] ?? 0));
      sums[unit] = (sums[unit] ?? 0) + weight * match;
      counts[unit] = 0;
    });
    this.countedLength = 0;
    this.questionWeight += weight;
    this.scale = 1 / Math.sqrt(this.questionWeight * this.rarity(0));
  }

  /**
   * The unit's sum, measured against the whole question's weight and against that of the rarest
   * possible term: the geometric mean of the two. So one threshold fits short and long questions,
   * small and large courses.
   */
  scoreOf(unit: number): number {
    return (this.sums[unit] ?? 0) * this.scale;
  }

  private rarity(unitsWithTerm: number): number {
    return Math.log((this.counts.length + UNRELATED_UNITS + 1) / (unitsWithTerm + 0.5));
  }
}
