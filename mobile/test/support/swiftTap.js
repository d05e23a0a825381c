/** A queue file as `SharedFolder.queueTap` writes it. swift.test.js holds it to the Swift source. */
export const SWIFT_TAP = {
  name: 'E621E1F8-C36C-495A-93FC-0C247A3E6E5F.json',
  text: '{"id":"E621E1F8-C36C-495A-93FC-0C247A3E6E5F","tappedAt":1799204700123,"type":"feed"}',
};
