import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../test/fixtures/civilCalculations';
import { type LabelPosition, layOutChart } from './chartLayout';

const cents = fc.oneof(fc.constant(0), fc.integer({ min: -3_000_000, max: 3_000_000 }));
const percent = fc.nat(10_000).map(basisPoints => basisPoints / 100);

/** From the card of a 320 dp phone to that of a tablet, at the smallest and the largest label size. */
const layouts = fc
  .record({
    lostCents: cents,
    wonCents: cents,
    settlementCents: cents,
    percent,
    width: fc.integer({ min: 254, max: 574 }),
    fontSize: fc.constantFrom(11, 14.3),
  })
  .map(({ percent: breakEvenPercent, width, fontSize, ...amounts }) => ({
    width,
    fontSize,
    layout: layOutChart(
      {
        chart: { basis: 'net', judgmentCents: amounts.lostCents, ...amounts },
        breakEvenProbability: { status: 'withinRange', percent: breakEvenPercent },
      },
      0,
      { width, fontSize },
    ),
  }));

type Sample = typeof layouts extends fc.Arbitrary<infer Value> ? Value : never;

/** Approximates the glyphs of IBM Plex Sans: 0.55 em wide on average, 0.75 em above the baseline and 0.2 em below. */
function getBox({ x, y, textAnchor }: LabelPosition, text: string, fontSize: number) {
  const width = text.length * 0.55 * fontSize;
  const left = x - width * { start: 0, middle: 0.5, end: 1 }[textAnchor];
  return { left, right: left + width, top: y - 0.75 * fontSize, bottom: y + 0.2 * fontSize };
}

function listBoxes({ layout, fontSize }: Sample) {
  return [
    getBox(layout.settlementLabel, 'Settlement', fontSize),
    getBox(layout.judgmentLabel, 'Judgment', fontSize),
    getBox(layout.zeroLabel, '0 €', fontSize),
    ...layout.ticks.map(tick => getBox(tick, `${tick.percent} %`, fontSize)),
  ];
}

test('every label lies inside the chart', () => {
  fc.assert(
    fc.property(layouts, sample =>
      listBoxes(sample).every(
        box =>
          box.left >= 0 &&
          box.right <= sample.width + 0.01 &&
          box.top >= 0 &&
          box.bottom <= sample.layout.height,
      ),
    ),
    PROPERTY_OPTIONS,
  );
});

test('no label overlaps another', () => {
  fc.assert(
    fc.property(layouts, sample => {
      const boxes = listBoxes(sample);
      return boxes.every((box, index) =>
        boxes
          .slice(0, index)
          .every(
            other =>
              box.left >= other.right ||
              box.right <= other.left ||
              box.top >= other.bottom ||
              box.bottom <= other.top,
          ),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('the judgment line crosses no label', () => {
  fc.assert(
    fc.property(layouts, sample => {
      const { plot, lostY, wonY } = sample.layout;
      const getLineY = (x: number) =>
        lostY + ((wonY - lostY) * (x - plot.left)) / (plot.right - plot.left);
      return listBoxes(sample)
        .slice(0, 2)
        .every(box => {
          const lineYs = [getLineY(box.left), getLineY(box.right)];
          return Math.max(...lineYs) < box.top || Math.min(...lineYs) > box.bottom;
        });
    }),
    PROPERTY_OPTIONS,
  );
});
