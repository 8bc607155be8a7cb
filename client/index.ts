// First, so that the phone finds its background tasks when it wakes the app with no screen.
import './src/device/background';
import 'expo-router/entry';
