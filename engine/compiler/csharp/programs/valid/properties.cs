var account = new Account { Owner = "Ada", Balance = -5 };
account.Balance += 20;
account.Visit();
Account.Opened++;
Console.WriteLine($"{account.Owner} {account.Balance} {account.IsRich} {account.Visits} {account.Id} {account.Currency} {Account.Opened}");

class Account
{
    int balance;
    public Account() { Id = 7; }
    public static int Opened { get; set; } = 1;
    public required string Owner { get; init; }
    public int Id { get; }
    public string Currency { get; } = "EUR";
    public int Visits { get; private set; }
    public bool IsRich => balance > 10;
    public int Balance { get { return balance; } set => balance = Math.Max(0, value); }
    public void Visit() => Visits++;
}
