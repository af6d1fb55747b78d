export { JournalTimeline } from './components/JournalTimeline';
export { JournalEntryScreen } from './pages/JournalEntryScreen';
export { JournalPhotosScreen } from './pages/JournalPhotosScreen';
