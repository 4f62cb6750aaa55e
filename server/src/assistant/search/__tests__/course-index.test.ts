import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { NO_PLACE } from '../../../booklet-parser/blocks';
import { buildCourseIndex } from '../course-index';

const FERNS = {
  Spores: 'Ferns reproduce by spores, which ripen on the underside of the fronds.',
  Habitat: 'Most ferns grow in damp, shady woods. A few live on dry rocks.',
  History: 'The first ferns appeared about 360 million years ago, long before flowers.',
};

const BOOKKEEPING = {
  Bilanz: 'Die Bilanz stellt das Vermögen und die Schulden eines Unternehmens gegenüber.',
  Inventur: 'Bei der Inventur werden alle Bestände gezählt, gemessen oder gewogen.',
  Fristen: 'Die Aufbewahrungsfrist für Jahresabschlüsse beträgt zehn Jahre.',
};

function passagesOf(
  sections: Record<string, string>,
  placeAt = index => ({ anchor: `p${index}` })
) {
  return Object.entries(sections).map(([section, text], index) => ({
    ...NO_PLACE,
    ...placeAt(index),
    section,
    text,
  }));
}

function bookletOf(sections: Record<string, string>, bookletId = 'b1') {
  return { bookletId, title: 'Unit 1', formats: { html: passagesOf(sections) } };
}

async function ask(question: string, booklets = [bookletOf(FERNS)], language = 'en') {
  return (await buildCourseIndex(booklets, language)).answer(question);
}

describe('finding', () => {
  it('answers with a quotation, its source and its passage', async () => {
    expect(await ask('How do ferns reproduce?')).toEqual({
      quotation: FERNS.Spores,
      sources: [
        {
          bookletId: 'b1',
          bookletTitle: 'Unit 1',
          section: 'Spores',
          places: [{ format: 'html', anchor: 'p0' }],
        },
      ],
      passages: [FERNS.Spores],
    });
  });

  it.each([
    ['Could you please tell me where a fern grows?', 'Habitat'],
    ['when did the first ferns apear', 'History'],
    ['"spores" & (fronds:* | !ripen) \\', 'Spores'],
  ])('finds the section for %s', async (question, section) => {
    expect((await ask(question)).sources[0].section).toBe(section);
  });

  it.each([
    ['Was ist eine Bilanz?', 'Bilanz'],
    ['Wie lange muss man einen Jahresabschluss aufbewahren?', 'Fristen'],
    ['Wann werden Bestaende gezaehlt?', 'Inventur'],
  ])('finds the section for %s in German', async (question, section) => {
    expect((await ask(question, [bookletOf(BOOKKEEPING)], 'de-AT')).sources[0].section).toBe(
      section
    );
  });

  it('works in a language for which it has no stemmer', async () => {
    const booklet = bookletOf({
      Spores: 'Les fougères se reproduisent par des spores.',
      Milieu: 'Elles poussent dans les bois humides.',
    });
    expect(
      (await ask('Comment se reproduit la fougère ?', [booklet], 'fr')).sources[0].section
    ).toBe('Spores');
  });

  it('answers a question on the subject that every passage names', async () => {
    const booklets = Array.from({ length: 200 }, (_, id) => bookletOf(FERNS, `b${id}`));
    expect((await ask('What are ferns?', booklets)).quotation).toMatch(/ferns/i);
  });

  it('answers with the text under a heading, not with the heading alone', async () => {
    const booklet = bookletOf({ Propagation: 'Propagation', Spores: `Spores\n${FERNS.Spores}` });
    expect((await ask('What is propagation?', [booklet])).quotation).toBe(FERNS.Spores);
  });
});

describe('refusing', () => {
  it.each([
    'What is the capital of France?',
    'Who won the first football World Cup?',
    'What is the',
    '?!',
  ])('refuses %s', async question => {
    expect(await ask(question)).toBeNull();
  });

  it('refuses a German question that shares only small words with the course', async () => {
    expect(
      await ask('Wie wird das Wetter bei der Party?', [bookletOf(BOOKKEEPING)], 'de')
    ).toBeNull();
  });

  it.each([[[]], [[{ bookletId: 'b1', title: 'Ferns', formats: {} }]]])(
    'has no answer in a course without text',
    async booklets => {
      expect(await ask('What are ferns?', booklets)).toBeNull();
    }
  );
});

describe('sources', () => {
  it('names at most three, each once', async () => {
    const booklets = ['a', 'b', 'c', 'd'].map(id => bookletOf(FERNS, id));
    booklets[0].formats.html.push(...passagesOf(FERNS));
    const { sources } = await ask('Where do spores ripen?', booklets);
    expect(sources.map(({ bookletId }) => bookletId).sort()).toEqual(['a', 'b', 'c']);
  });

  it('makes one source of three formats, with the same spot in each', async () => {
    const pages = {
      One: `${FERNS.Spores} Most ferns grow in damp, shady woods. A few live`,
      Two: `Page header on dry rocks. ${FERNS.History}`,
    };
    const formats = {
      html: passagesOf(FERNS),
      epub: passagesOf(FERNS, index => ({ href: `${index}.xhtml`, cfi: `cfi${index}` })),
      pdf: passagesOf(pages, index => ({ page: index + 1 })),
    };
    const { sources } = await ask('Which woods are shady?', [{ ...bookletOf({}), formats }]);
    expect(sources.map(({ places }) => places)).toEqual([
      [
        { format: 'html', anchor: 'p1' },
        { format: 'epub', href: '1.xhtml', anchor: null, cfi: 'cfi1' },
        { format: 'pdf', page: 1 },
      ],
    ]);
  });

  it('searches the PDF when the HTML holds only a summary', async () => {
    const formats = {
      html: passagesOf({ Summary: 'See the PDF.' }),
      pdf: passagesOf(FERNS, index => ({ page: index + 1 })),
    };
    const { sources } = await ask('Which woods are shady?', [{ ...bookletOf({}), formats }]);
    expect(sources[0].places).toEqual([{ format: 'pdf', page: 2 }]);
  });
});

describe('quotations', () => {
  it('picks the part of a long passage that answers', async () => {
    const filler = 'Gardeners value these plants for their green. '.repeat(10);
    const booklet = bookletOf({ Ferns: `${filler}${FERNS.History} ${filler}`.trim() });
    expect((await ask('When did the first ferns appear?', [booklet])).quotation).toContain(
      FERNS.History
    );
  });

  it('are word for word and at most 400 characters long', async () => {
    const word = fc.constantFrom(
      'spores',
      'ripen,',
      'Fronds',
      'woods.',
      'z. B.',
      '🌿'.repeat(210),
      'and'
    );
    const property = fc.asyncProperty(fc.array(word, { minLength: 30 }), async words => {
      const text = [...words, 'spores'].join(' ');
      const { quotation } = await ask('spores', [bookletOf({ Ferns: text })]);
      expect(quotation).toMatch(/^.{1,400}$/);
      expect(text).toContain(quotation);
    });
    await fc.assert(property, { seed: 1, numRuns: 50 });
  });
});

describe('indexing', () => {
  it('lets other work run meanwhile', async () => {
    let hasRun = false;
    setImmediate(() => (hasRun = true));
    await buildCourseIndex([bookletOf(FERNS)], 'en');
    expect(hasRun).toBe(true);
  });

  it('estimates more memory for more text', async () => {
    const small = await buildCourseIndex([bookletOf(FERNS)], 'en');
    const large = await buildCourseIndex([bookletOf({ ...FERNS, ...BOOKKEEPING })], 'en');
    expect(large.sizeBytes).toBeGreaterThan(small.sizeBytes);
  });
});
