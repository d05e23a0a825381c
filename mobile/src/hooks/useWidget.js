export default function useWidget() {}
