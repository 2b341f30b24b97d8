import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Appearance, Platform, Share } from 'react-native';

import { nativeDeviceServices } from './nativeDeviceServices';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn().mockResolvedValue({ uri: 'file:///cache/Print/1234.pdf' }),
}));
jest.mock('expo-file-system', () => {
  class MockFile {
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    async move() {}
  }
  return { File: MockFile, Paths: { cache: 'file:///cache' } };
});

const PDF_OPTIONS = { html: '<p>Idea</p>', fileName: 'Line 3.pdf' };

it('prints on A4 with the margins that iOS needs as an option', async () => {
  await nativeDeviceServices.createPdf(PDF_OPTIONS);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Idea</p>',
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    textZoom: 100,
  });
});

it('renames the printed file, replacing an earlier export', async () => {
  const moveSpy = jest.spyOn(File.prototype, 'move');

  const uri = await nativeDeviceServices.createPdf(PDF_OPTIONS);

  expect(uri).toBe('file:///cache/Line 3.pdf');
  expect(moveSpy).toHaveBeenCalledWith({ uri }, { overwrite: true });
});

it('shares a link in the field that the platform reads', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const url = 'https://teian.example/links/report/abc';

  await nativeDeviceServices.shareLink({ url, title: 'Line 3' });

  const expectedContent = Platform.OS === 'ios' ? { url } : { message: url, title: 'Line 3' };
  expect(shareSpy.mock.calls[0]?.[0]).toEqual(expectedContent);
});

it('removes the color scheme override for the system preference', () => {
  const setColorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  nativeDeviceServices.setColorScheme('system');

  expect(setColorSchemeSpy).toHaveBeenCalledWith('unspecified');
});
