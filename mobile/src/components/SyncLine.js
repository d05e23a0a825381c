export default function SyncLine() {
  return null;
}
