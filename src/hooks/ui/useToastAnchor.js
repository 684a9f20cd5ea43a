import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useToastAnchorStore } from '../../stores/toastAnchorStore';

/** Returns the `onLayout` of a screen's content, at whose bottom edge toasts are then shown. */
export function useToastAnchor() {
  const navigation = useNavigation();
  const contentBottom = useRef(null);
  const updateAnchor = useCallback(() => {
    useToastAnchorStore.setState({ contentBottom: contentBottom.current });
  }, []);

  useFocusEffect(updateAnchor);

  return function handleLayout({ nativeEvent: { layout } }) {
    contentBottom.current = layout.y + layout.height;
    if (navigation.isFocused()) updateAnchor();
  };
}
