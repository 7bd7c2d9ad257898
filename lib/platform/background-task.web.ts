// A browser runs nothing for a closed page. The queue is sent when the page is next open.
export function defineBackgroundTask(_task: () => Promise<boolean>): void {}

export async function scheduleBackgroundTask(): Promise<void> {}
