import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { InteractionManager } from 'react-native';
import { Preview } from './Preview';

// Without a deadline, react-native-web renders list rows in idle callbacks, which Chromium can
// withhold after a scroll. The last rows of a list would then never mount.
InteractionManager.setDeadline(100);

registerRootComponent(Preview);
