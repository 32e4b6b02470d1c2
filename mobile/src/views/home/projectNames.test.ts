import { filterProjects, suggestProjectName } from './projectNames';

test('a copy takes the first free number, ignoring case', () => {
  expect(suggestProjectName('Maze', ['Maze', 'MAZE 2'])).toBe('Maze 3');
});

test('the copy of a 60-character name still has 60 characters', () => {
  expect(suggestProjectName('x'.repeat(60), ['x'.repeat(60)])).toBe(`${'x'.repeat(58)} 2`);
});

test('search ignores case and accents', () => {
  const summaries = [
    { project: { name: 'Élan' } },
    { project: { name: 'Maze' } },
    { project: null },
  ];
  expect(filterProjects(summaries, ' ELA')).toEqual([summaries[0]]);
});
