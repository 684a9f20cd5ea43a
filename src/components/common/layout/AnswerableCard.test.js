import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';

import { lightTheme } from '../../../constants/theme';
import { AnswerableCard } from './AnswerableCard';

const wrapper = ({ children }) => <ThemeProvider theme={lightTheme}>{children}</ThemeProvider>;

function reportHeight(height) {
  fireEvent(screen.getByTestId('card'), 'layout', { nativeEvent: { layout: { height } } });
}

test('an answered card keeps the height that it had with its actions', async () => {
  render(<AnswerableCard testID="card" />, { wrapper });
  reportHeight(180);

  const answer = { tone: 'success', icon: 'check', label: 'Approved' };
  await screen.rerenderAsync(<AnswerableCard testID="card" answer={answer} />);
  reportHeight(120);

  expect(screen.getByTestId('card')).toHaveStyle({ minHeight: 180 });
});
