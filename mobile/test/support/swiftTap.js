/** A queue file as every release's Swift writes it. swift/widget.test.js holds today's to it. */
export const SWIFT_TAP = {
  name: 'E621E1F8-C36C-495A-93FC-0C247A3E6E5F.json',
  text: '{"id":"E621E1F8-C36C-495A-93FC-0C247A3E6E5F","tappedAt":1799204700123,"type":"feed"}',
};
