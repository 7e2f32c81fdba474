import { palettes } from '../tokens';
import { axisTop } from './chart-data';
import { chartOption } from './chart-option';

it.each([
  [0, 4],
  [5, 8],
  [9, 12],
  [100, 100],
  [420, 600],
  [3900, 4000],
  [84_000, 100_000],
])('tops a highest value of %d at %d', (highest, top) => expect(axisTop(highest)).toBe(top));

it('leaves gaps open, shows a lone point, and dashes from the last settled day', () => {
  const days = [1, 2, 3, 4, 5].map((day) => `2027-01-0${day}`);
  const data = {
    days,
    provisionalAfter: days[3],
    series: [{ label: 'Calls', values: [5, null, 7, 8, 0] }],
  };
  const [solid, dashed] = chartOption(data, palettes.light, 400).series;

  expect(solid.data.map(({ value }) => value)).toEqual([5, null, 7, 8]);
  expect(solid.data[0].symbolSize).toBeGreaterThan(1);
  expect(solid.lineStyle.type).toBe('solid');
  expect(dashed.data.map(({ value }) => value)).toEqual([null, null, null, 8, 0]);
  expect(dashed.lineStyle.type).not.toBe('solid');
});
