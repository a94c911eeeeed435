import type { FlexWidgetStyle } from 'react-native-android-widget';
import { SPACING } from '../../../theme';

export const ROW_STYLE: FlexWidgetStyle = {
  width: 'match_parent',
  flexDirection: 'row',
  alignItems: 'center',
  flexGap: SPACING.xs,
};

// With a size of 0, Android gives a weighted view exactly the space that its siblings leave.
export const FILL_ROW_STYLE: FlexWidgetStyle = { flex: 1, width: 0 };
export const BODY_STYLE: FlexWidgetStyle = {
  flex: 1,
  height: 0,
  width: 'match_parent',
  justifyContent: 'center',
};
