import { bottle, diaper, growth, sleep, solids } from '../drafts.js';

// Glow gives each value in both units, and the metric one is taken.
const either = (row, metric, other) => row.quantity(metric) || row.quantity(other);

export default {
  name: 'Glow',
  layouts: [
    {
      needs: ['Begin time', 'End time'],
      read: (row) => ({ start: row.text('Begin time'), end: row.text('End time'), ...sleep() }),
    },
    {
      needs: ['Time of feeding', 'Milk type'],
      read: (row) => ({
        start: row.text('Time of feeding'),
        ...bottle(row.text('Milk type'), either(row, 'Amount(ml)', 'Amount(oz)')),
      }),
    },
    {
      needs: ['Time of feeding', 'Ingredients'],
      read: (row) => ({
        start: row.text('Time of feeding'),
        ...solids(
          row.text('Ingredients'),
          row.quantity('Amount', row.text('Unit type')),
          row.text("Baby's reaction"),
        ),
      }),
    },
    {
      needs: ['Diaper time', 'In the diaper'],
      read: (row) => ({
        start: row.text('Diaper time'),
        ...diaper(row.text('In the diaper'), row.text('Color'), row.text('Texture')),
      }),
    },
    {
      needs: ['Date', 'Weight(kg)', 'Head Circ.(cm)'],
      read: (row) => ({
        start: row.text('Date'),
        ...growth({
          weight_kg: either(row, 'Weight(kg)', 'Weight(lb)'),
          height_cm: either(row, 'Height(cm)', 'Height(in)'),
          head_cm: either(row, 'Head Circ.(cm)', 'Head Circ.(in)'),
        }),
      }),
    },
  ],
};
