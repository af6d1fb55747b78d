export { JournalTimeline, type JournalTimelineHandle } from './components/JournalTimeline';
export { JournalEntryScreen } from './pages/JournalEntryScreen';
export { JournalPhotosScreen } from './pages/JournalPhotosScreen';
