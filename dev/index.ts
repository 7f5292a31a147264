// Fast Refresh requires this import to be first.
import '@expo/metro-runtime';
import './preview.css';
import { registerApp } from '../registerApp';
import { createBrowserServices } from './createBrowserServices';

const { settingsStore } = registerApp(createBrowserServices());
window.updatePreviewSettings = settingsStore.update;
