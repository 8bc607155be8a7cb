import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createElement } from 'react';
import { http } from '@/api/http';
import { endSession } from '@/api/session';
import { ReportActions } from '@/components/reports/ReportActions';
import { useSessionState } from '@/context/session';
import { forgetDocuments, pickFile } from '@/device/documents';
import { sessionOf } from './app';
import { temporaryFile } from './phone';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a phone prints and shares the report under the job’s number, and signing out removes it', async () => {
  const fetched = jest.spyOn(http, 'request').mockResolvedValue({ data: new ArrayBuffer(4) });
  const job = { number: 'INT-2027-0142', status: 'completed', reportPdfKey: 'report-key' };
  const file = expect.stringContaining('INT-2027-0142.pdf');
  const { unmount } = render(createElement(ReportActions, { job }));

  fireEvent.press(screen.getByRole('button', { name: 'Open or print' }));
  await waitFor(() => expect(printAsync).toHaveBeenCalledWith({ uri: file }));
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(file));
  expect(fetched).toHaveBeenCalledWith(expect.objectContaining({ url: '/files/report-key' }));

  const [[uri]] = jest.mocked(shareAsync).mock.calls;
  expect(new File(uri).exists).toBe(true);
  unmount();
  useSessionState.setState({ session: sessionOf('technician') });
  await endSession();
  expect(new File(uri).exists).toBe(false);
});

test('the copy of a picked file goes with the other documents', async () => {
  const uri = temporaryFile('picked.csv');
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri, name: 'clients.csv' }] });
  const { part } = await pickFile(['text/csv']);
  expect(await new File(part.uri).text()).toBe('bytes of picked.csv');
  forgetDocuments();
  expect([uri, part.uri].map((each) => new File(each).exists)).toEqual([false, false]);
});
