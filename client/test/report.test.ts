import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createElement } from 'react';
import { http } from '@/api/http';
import { ReportActions } from '@/components/reports/ReportActions';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a phone prints and shares the report under the job’s number', async () => {
  const fetched = jest.spyOn(http, 'get').mockResolvedValue({ data: new ArrayBuffer(4) });
  const job = { number: 'INT-2027-0142', status: 'completed', reportPdfKey: 'report-key' };
  const file = expect.stringContaining('INT-2027-0142.pdf');
  render(createElement(ReportActions, { job }));

  fireEvent.press(screen.getByRole('button', { name: 'Open or print' }));
  await waitFor(() => expect(printAsync).toHaveBeenCalledWith({ uri: file }));
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(file));
  expect(fetched).toHaveBeenCalledWith('/files/report-key', expect.anything());
});
