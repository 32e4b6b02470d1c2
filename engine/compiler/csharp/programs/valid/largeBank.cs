using System;
using System.Collections.Generic;
using System.Linq;
using System.Text;

namespace Banking
{
    public class InsufficientFundsException : InvalidOperationException
    {
        public decimal Shortfall { get; }

        public InsufficientFundsException(decimal shortfall)
            : base($"Short by {shortfall:F2}")
        {
            Shortfall = shortfall;
        }
    }

    public record Transaction(decimal Amount, DateTime Date, string Note);

    public class Account
    {
        private static int nextNumber = 1000;
        private readonly List<Transaction> transactions = new();

        public Account(string owner, decimal opening)
        {
            Owner = owner ?? throw new ArgumentNullException(nameof(owner));
            Number = nextNumber++;
            Deposit(opening, "opening");
        }

        public event Action<Account, decimal> Changed;
        public int Number { get; }
        public string Owner { get; }
        public decimal Balance => transactions.Sum(item => item.Amount);
        protected virtual decimal Overdraft => 0;

        public void Deposit(decimal amount, string note)
        {
            if (amount <= 0) throw new ArgumentOutOfRangeException(nameof(amount), "Must be positive");
            Record(amount, note);
        }

        public void Withdraw(decimal amount, string note)
        {
            if (Balance + Overdraft < amount) throw new InsufficientFundsException(amount - Balance - Overdraft);
            Record(-amount, note);
        }

        public virtual void CloseMonth() { }

        protected void Record(decimal amount, string note)
        {
            transactions.Add(new Transaction(amount, new DateTime(2024, 2, 27).AddDays(transactions.Count), note));
            Changed?.Invoke(this, amount);
        }

        public string GetStatement()
        {
            var report = new StringBuilder();
            decimal running = 0;
            foreach (var (amount, date, note) in transactions)
            {
                running += amount;
                report.AppendLine($"{date.ToShortDateString()}\t{amount,10:N2}\t{running,10:#,##0.00;(#,##0.00)}\t{note}");
            }
            return report.ToString();
        }
    }

    public sealed class SavingsAccount : Account
    {
        public SavingsAccount(string owner, decimal opening) : base(owner, opening) { }
        public override void CloseMonth() => Record(Math.Round(Balance * 0.035m / 12, 2), "interest");
    }

    public sealed class CreditAccount : Account
    {
        public CreditAccount(string owner) : base(owner, 0.01m) { }
        protected override decimal Overdraft => 2000;
        public override void CloseMonth() { if (Balance < 0) Record(Balance * 0.07m, "fee"); }
    }

    internal static class Program
    {
        private static void Main()
        {
            Account[] accounts = { new SavingsAccount("Ada", 12500.50m), new CreditAccount("Bob") };
            foreach (Account account in accounts)
            {
                account.Changed += (sender, amount) => Console.WriteLine("#{0} {1} {2:+0.00;-0.00}", sender.Number, sender.Owner, amount);
                try
                {
                    account.Withdraw(1500, "rent");
                    account.Withdraw(999.99m, "laptop");
                    account.Deposit(-1, "mistake");
                }
                catch (InsufficientFundsException error) { Console.WriteLine($"{error.Message} ({error.Shortfall})"); }
                catch (ArgumentException error) { Console.WriteLine(error.Message); }
                finally { account.CloseMonth(); }
                Console.Write(account.GetStatement());
            }
        }
    }
}
