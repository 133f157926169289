export interface Credit {
  title: string;
  authors: string;
  /** Absent when the source states none. */
  license?: string;
}

export const CREDIT_SECTIONS = ['scaleData', 'fonts', 'icons'] as const;

/** Titles, authors and licences are cited as published, so they are not translated. */
export const CREDITS: Record<(typeof CREDIT_SECTIONS)[number], Credit[]> = {
  scaleData: [
    {
      title: 'DaMuSc',
      authors: 'McBride, Passmore and Tlusty (2023), doi:10.1371/journal.pone.0284851',
      license: 'CC BY 4.0',
    },
    { title: 'scale-library', authors: 'Naren Ratan', license: 'CC BY 4.0' },
    { title: 'Scala archive, version 93', authors: 'Manuel Op de Coul' },
    {
      title: 'Sonus Umbrae',
      authors: 'Its contributors, from Frap Tools’ USTA tables',
      license: 'MIT',
    },
    { title: 'Ragavardhini', authors: 'Srihari Sriraman', license: 'EPL 1.0' },
    { title: 'LilyPond key signatures', authors: 'Adam Good and contributors', license: 'GPL 3+' },
    { title: 'Dastgah Scales', authors: 'zamirsworld' },
    { title: 'ragaDB', authors: 'Kyle McDonald’s repository' },
    { title: 'Instrument catalogue', authors: 'Reidar Sevåg' },
  ],
  fonts: [
    { title: 'Outfit', authors: '© 2021 The Outfit Project Authors', license: 'SIL OFL 1.1' },
    { title: 'Syne', authors: '© 2017 The Syne Project Authors', license: 'SIL OFL 1.1' },
  ],
  icons: [{ title: 'Feather', authors: '© Cole Bemis', license: 'MIT' }],
};
