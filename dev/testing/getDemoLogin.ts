/** Returns a login of dev/shiftbell_dev/demo. `loginName` is a role, or a member's last name. */
export function getDemoLogin(loginName: string): { email: string; password: string } {
  return { email: `${loginName}@example.com`, password: 'harbour-demo' };
}
