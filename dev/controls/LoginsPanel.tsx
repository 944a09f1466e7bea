import accounts from '../accounts.json';

export function LoginsPanel() {
  return (
    <>
      <p>
        <strong>Organisation code</strong> <code>{accounts.orgCode}</code>
      </p>
      <table>
        <thead>
          <tr>
            <th>Role</th>
            <th>Username</th>
            <th>Password</th>
          </tr>
        </thead>
        <tbody>
          {accounts.users.map(({role, username, password}) => (
            <tr key={username}>
              <td>{role}</td>
              <td>
                <code>{username}</code>
              </td>
              <td>
                <code>{password}</code>
              </td>
            </tr>
          ))}
        </tbody>
      </table>
    </>
  );
}
