export default function SyncRow() {
  return null;
}
