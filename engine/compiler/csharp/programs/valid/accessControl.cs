var vault = new Vault();
Console.WriteLine($"{new Vault.Key().Open(vault)} {new Branch().Peek()} {vault.Region}");

class Vault
{
    private int code = 42;
    protected string hint = "answer";
    internal string Region = "north";
    public class Key { public int Open(Vault vault) => vault.code; }
}
class Branch : Vault { public string Peek() => hint; }
