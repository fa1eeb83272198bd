export const NOTE = 'Καλημέρα, "東" and 👩‍👧\non a second line';

/** A do-not-call that each list in test/cases/addresses must give. */
export const LISTED_DOORS = {
  'direcciones.xlsx': 'Cedar Dr 107!',
  'enderecos.xlsx': 'Avenida São João 15!',
  'gebiet-7.csv': 'Mühlenweg 3a!',
  'scheduler.csv': 'Fern Street 6!',
};

export const LIST_FILES = Object.keys(LISTED_DOORS);
