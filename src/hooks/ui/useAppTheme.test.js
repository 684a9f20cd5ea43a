import { renderDataHook } from '../../../dev/testing/createTestServices';
import { useAppTheme } from './useAppTheme';

test('applies the theme preference to the system UI', async () => {
  const { device } = await renderDataHook(useAppTheme, { preferences: { theme: 'dark' } });

  expect(device.appearance.setTheme).toHaveBeenLastCalledWith('dark');
});
