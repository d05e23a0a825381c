export default function SyncNotices() {
  return null;
}
