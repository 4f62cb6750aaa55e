const collator = new Intl.Collator('en', { numeric: true });

interface Titled {
  id: string;
  title: string;
}

/** As a person would sort them: "Unit 2" comes before "Unit 10". */
export function byTitle(a: Titled, b: Titled): number {
  return collator.compare(a.title, b.title) || collator.compare(a.id, b.id);
}
