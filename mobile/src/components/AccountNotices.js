export default function AccountNotices() {
  return null;
}
