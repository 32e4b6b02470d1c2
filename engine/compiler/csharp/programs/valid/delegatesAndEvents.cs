var button = new Button();
var listener = new Listener("A");
button.Clicked += listener.Handle;
button.Clicked += new Listener("B").Handle;
button.Clicked += (sender, count) => Console.WriteLine("lambda " + count);
button.Click();
button.Clicked -= listener.Handle;
button.Click();
Operation operation = new Operation(Math.Max);
operation += (left, right) => left * right;
Console.WriteLine(operation(3, 4) + " " + operation.GetInvocationList().Length);
new List<int> { 1, 2 }.ForEach(Console.WriteLine);

delegate int Operation(int left, int right);
class Button
{
    int count;
    public event EventHandler<int> Clicked;
    public void Click() => Clicked?.Invoke(this, ++count);
}
class Listener(string name)
{
    public void Handle(object sender, int count) => Console.WriteLine($"{name} {count} {sender}");
}
