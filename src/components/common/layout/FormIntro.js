import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACING } from '../../../constants/theme';
import { ToneText } from '../display/ToneText';

/** A heading and one line of guidance above a form's fields. */
export function FormIntro({ title, message }) {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="titleLarge">
        {title}
      </Text>
      <ToneText variant="bodyMedium">{message}</ToneText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.xs },
});
