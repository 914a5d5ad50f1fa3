import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { MAX_IMPORT_ROWS } from '../../src/member-import/import-limits.js';
import { parseMemberFile } from '../../src/member-import/member-file.js';

const CLEAN_FILE = `email,name,role,groups
zoe@example.com,Zoë Müller,admin,Diseño|Support
li@example.com,李伟,,
`;

const EXPECTED_ROWS = [
  { email: 'zoe@example.com', name: 'Zoë Müller', role: 'admin', groups: ['Diseño', 'Support'] },
  { email: 'li@example.com', name: '李伟', groups: [] },
];

function parseRows(content) {
  const rows = parseMemberFile(Buffer.from(content), ['example.com']);
  return rows.map(({ lineNumber, ...row }) => row);
}

const mapCells = transform => CLEAN_FILE.replace(/.+/g, line => transform(line.split(',')).join());

describe('gives the result of the clean file for', () => {
  test.for([
    ['the clean file', CLEAN_FILE],
    ['a byte-order mark', `\uFEFF${CLEAN_FILE}`],
    ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
    ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
    ["Excel's separator line", `sep=;\n${CLEAN_FILE.replaceAll(',', ';')}`],
    ['CRLF', CLEAN_FILE.replaceAll('\n', '\r\n')],
    ['CR', CLEAN_FILE.replaceAll('\n', '\r')],
    ['mixed line endings', CLEAN_FILE.replace('\n', '\r\n')],
    ['other headings', CLEAN_FILE.replace(/.+/, 'E-Mail Address,Full Name,ROLE,Group')],
    ['reordered columns', mapCells(cells => cells.toReversed())],
    ['extra columns', mapCells(cells => ['id', ...cells, 'notes'])],
    ['trailing delimiters', mapCells(cells => [...cells, '', ''])],
    ['empty rows', `\n${CLEAN_FILE.replaceAll('\n', '\n\n,,,\n  \n')}`],
    ['a title', `Staff, by name, "2027\n\n${CLEAN_FILE.replaceAll(',', ';')}`],
    ['stray spaces', mapCells(cells => cells.map(cell => ` ${cell.replace('|', ' | ')}\u00A0`))],
    ['spaces around quotes', mapCells(cells => cells.map(cell => ` "${cell}" `))],
    ['decomposed accents', CLEAN_FILE.normalize('NFD')],
    [
      'upper-case values',
      CLEAN_FILE.replace('zoe@example', 'Zoe@EXAMPLE').replace('admin', 'Admin'),
    ],
    ['one row for each group', CLEAN_FILE.replace('|', '\nzoe@example.com,Zoë Müller,admin,')],
  ])('%s', ([, content]) => {
    expect(parseRows(content)).toEqual(EXPECTED_ROWS);
  });
});

describe('names the line and the cause of', () => {
  test.for([
    ['an invalid address', 'ana,Ana', 'Line 4, email "ana": Enter a valid email address.'],
    ['a foreign domain', 'ana@other.example,Ana', /^Line 4, email .* ends in @example.com/],
    ['a missing name', 'ana@example.com', 'Line 4, name "": This field is required.'],
    ['a long name', `ana@example.com,${'a'.repeat(101)}`, /^Line 4, name .* at most 100/],
    ['an unknown role', 'ana@example.com,Ana,boss', 'Line 4, role "boss": Use "member" or "admin"'],
    ['a conflicting duplicate', 'LI@example.com,Li Wei', /^Line 4, .* Line 3 has the same address/],
    ['an unquoted delimiter', 'ana@example.com,Ruiz, Ana,,IT', 'Line 4: The row has 5 values'],
    ['an unclosed quote', 'ana@example.com,"Ana\nbo@example.com,Bo', 'Line 4: A quoted value'],
  ])('%s', ([, row, expectedMessage]) => {
    expect(() => parseRows(CLEAN_FILE + row)).toThrow(expectedMessage);
  });

  test.for([
    ['Latin-1 text', Buffer.from(CLEAN_FILE, 'latin1'), 'Line 2: The text is not UTF-8'],
    ['UTF-16 text', Buffer.from(CLEAN_FILE, 'utf16le'), 'Line 1: The text is not UTF-8'],
    ['an empty file', '', 'Line 1: The file needs a header'],
    ['a missing header', 'ana@example.com,Ana', 'Line 1: The file needs a header'],
    ['a missing column', 'Staff\nemail,role', 'Line 2: The header has no "name" column'],
    ['a repeated column', 'email,name,Name', 'Line 1: The header has more than one "name" column'],
  ])('%s', ([, content, expectedMessage]) => {
    expect(() => parseRows(content)).toThrow(expectedMessage);
  });
});

test('straightens a curly apostrophe in an address', () => {
  expect(parseRows('email,name\no’neil@example.com,O’Neil')).toMatchObject([
    { email: "o'neil@example.com", name: 'O’Neil' },
  ]);
});

test('line numbers count titles, empty rows and line breaks inside values', () => {
  const content = 'Staff\n\nemail,name,notes\nana@example.com,Ana,"one\ntwo"\n\ninvalid,Bo';

  expect(() => parseRows(content)).toThrow(/^Line 7,/);
});

test('lists the first 50 problems and counts the rest', () => {
  expect(() => parseRows(`email,name\n${'invalid,Ana\n'.repeat(60)}`)).toThrow(
    /Line 51,.*\nAnd 10 more\.$/,
  );
});

test('refuses more rows than the limit', () => {
  const content = `email,name\n${'ana@example.com,Ana\n'.repeat(MAX_IMPORT_ROWS + 1)}`;

  expect(() => parseRows(content)).toThrow('up to 100,000 rows');
});

test('names with delimiters and quotes survive any delimiter', () => {
  const namesArbitrary = fc.array(fc.stringMatching(/^[a-zé,;|"']{1,8}( [a-zé,;|"']{1,8})?$/));
  fc.assert(
    fc.property(namesArbitrary, fc.constantFrom(',', ';', '\t'), (names, delimiter) => {
      const rows = names.map((name, index) => [name, `p${index}@example.com`]);
      const content = Papa.unparse([['name', 'email'], ...rows], { delimiter });

      expect(parseRows(content).map(row => row.name)).toEqual(names);
    }),
    { seed: 1 },
  );
});
