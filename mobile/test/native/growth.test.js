import { fireEvent, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';
import { createRecord } from '../../src/db/edits';
import { newParent, settle, write } from './support/phone';

jest.mock('../../src/platform/whoTables', () => ({ loadWhoTables: () => null }));

test('a build with no WHO tables draws the baby’s points, and says why the curves are missing', async () => {
  await newParent('2027-01-06T12:00:00');
  const values = { measured_on: '2027-01-06', weight_kg: 5.8 };
  await write((sql) => createRecord(sql, 'measurements', values, Date.now()));
  fireEvent.press(screen.getByTestId('tab-growth'));
  await settle();
  const chart = screen.getByTestId('chart-weight');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

  expect(chart.findAllByType(Circle)).toHaveLength(1);
  expect(screen.getByText(/built without WHO’s tables/)).toBeOnTheScreen();
  expect(screen.queryByTestId('percentile-weight')).toBeNull();
});
