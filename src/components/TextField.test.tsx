import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './TextField';

const createField = (value) => (
  <TextField label="Note" value={value} maximumLength={20} onChangeText={() => {}} />
);

test('typed text is shown before the new value arrives', () => {
  render(createField('Gate'));
  fireEvent.changeText(screen.getByLabelText('Note'), 'Gate 4');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Gate 4');
});

test('a value that the parent sets replaces typed text, even the earlier value', () => {
  render(createField('Gate'));
  fireEvent.changeText(screen.getByLabelText('Note'), 'Gate 4');
  screen.rerender(createField('Gate 4'));
  screen.rerender(createField('Gate'));
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Gate');
});

test('an error is announced', () => {
  render(<TextField label="Name" value="" maximumLength={20} errorMessage="Enter a name." />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
});
