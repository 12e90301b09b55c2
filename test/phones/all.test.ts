// Jest loads the app afresh for each file, which takes longer than most of these tests.
import './screens.ts';
import './lifecycle.ts';
import { Platform } from 'react-native';

if (Platform.OS === 'android') require('./back-button.ts');
