import { blankChecklist } from '@aplomb/domain/checklists/checklist';
import { heating } from '@aplomb/domain/trades/catalogue/heating';
import { fireEvent, screen } from '@testing-library/react-native';
import { openField, patiently, press, shown } from './fieldApp';

test('a reading is saved when its tab is left, and a not-ok item waits for its comment', async () => {
  const checklists = [blankChecklist({ ...heating.checklists[0], required: true }, 'en')];
  openField('/jobs/:id?tab=checklist', { job: { status: 'in_progress', checklists } });
  const [reading] = await screen.findAllByLabelText('Carbon monoxide in the room', {}, patiently);
  expect(reading.props.keyboardType).toBe('decimal-pad');
  fireEvent.changeText(reading, '50,5');
  await shown(/Stop the appliance now/);
  fireEvent.press(screen.getByRole('tab', { name: 'Photos' }));
  await shown(/8 checklist items/);

  fireEvent.press(screen.getByRole('tab', { name: 'Checklist' }));
  fireEvent.press(screen.getAllByLabelText('Not OK')[0]);
  await press('Save checklist');
  await shown('Not saved');
  await shown('1 of 9');
});
