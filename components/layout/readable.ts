import { StyleSheet } from 'react-native';

import { READABLE_WIDTH, SPACE } from '@/constants/theme';

/** A centred column with the page's margins, no wider than is easy to read. */
export const readable = StyleSheet.create({
  column: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center', paddingHorizontal: SPACE.lg },
}).column;
