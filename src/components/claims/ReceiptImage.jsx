export default function ReceiptImage() {
  return null;
}
