import {
  activity,
  bottle,
  diaper,
  growth,
  nursing,
  pump,
  sleep,
  solids,
  temperature,
} from '../drafts.js';

// Glow gives each value in both units, and the metric one is taken.
const either = (row, metric, other) => row.quantity(metric) || row.quantity(other);
const volume = (row, heading) => either(row, `${heading}(ml)`, `${heading}(oz)`);

export default {
  name: 'Glow',
  layouts: [
    {
      needs: ['Begin time', 'End time'],
      read: (row) => ({ start: row.text('Begin time'), end: row.text('End time'), ...sleep() }),
    },
    {
      needs: ['Begin time', 'Left(min)', 'Right(min)'],
      read: (row) => ({
        start: row.text('Begin time'),
        ...nursing({ left: row.quantity('Left(min)'), right: row.quantity('Right(min)') }),
      }),
    },
    {
      needs: ['Begin time', 'Total amount'],
      read: (row) => ({
        start: row.text('Begin time'),
        length: row.quantity('Duration', 'min'),
        ...pump({
          total: volume(row, 'Total amount'),
          left: volume(row, 'Left amount'),
          right: volume(row, 'Right amount'),
        }),
      }),
    },
    {
      needs: ['Temperature taken on'],
      read: (row) => ({
        start: row.text('Temperature taken on'),
        ...temperature(either(row, 'Temperature(°C)', 'Temperature(°F)')),
      }),
    },
    {
      needs: ['Symptom occurred in', 'Symptom'],
      read: (row) => ({
        start: row.text('Symptom occurred in'),
        ...activity(row.text('Symptom') || 'Symptom'),
      }),
    },
    {
      needs: ['Time of feeding', 'Milk type'],
      read: (row) => ({
        start: row.text('Time of feeding'),
        ...bottle(row.text('Milk type'), volume(row, 'Amount')),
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
