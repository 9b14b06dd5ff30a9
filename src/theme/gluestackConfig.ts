import { createStyle } from '@gluestack-style/react';
import { config } from '@gluestack-ui/config';

import { PRESSED_OPACITY } from './metrics';

const { Actionsheet, AlertDialog } = config.components;
const Button = createStyle({ ':active': { opacity: PRESSED_OPACITY } });

/**
 * Keeps gluestack's overlay layout and drops its other stock component themes, whose fixed heights
 * clip large text. The wrappers in `components/common` style each control from the app's tokens.
 */
export const GLUESTACK_CONFIG = { ...config, components: { Actionsheet, AlertDialog, Button } };
