import 'expo-router/entry';
// Defines the background task. A start in the background draws no screen, and so loads no route.
import '@/lib/session/device-session';
