export default function ChargingPanel() {
  return null;
}
