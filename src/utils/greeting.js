/** Uses the device's own time zone, since it greets the parent wherever they are. */
export function getGreeting(now) {
  const hour = now.getHours();
  if (hour >= 5 && hour < 12) {
    return 'Good morning';
  }
  return hour >= 12 && hour < 17 ? 'Good afternoon' : 'Good evening';
}
