const string Source = """
    push 1
    store result
    push 20
    store n
    loop:
    load result
    load n
    multiply
    store result
    load n
    push -1
    add
    duplicate
    store n
    jumpIfPositive loop
    load result
    print
    add
    """;

var machine = new Machine();
machine.Printed += (_, arguments) => Console.WriteLine($"{arguments.Value:N0} after {arguments.StepCount} steps");
try
{
    machine.Run(Assembler.Assemble(Source));
}
catch (MachineException error)
{
    Console.WriteLine($"{error.Message}: {error.InnerException?.Message} ({error.GetBaseException().GetType().Name})");
}
foreach (var entry in machine.Profile.OrderByDescending(pair => pair.Value).ThenBy(pair => pair.Key.ToString()))
    Console.WriteLine($"{(int)entry.Key:D2} {entry.Key,-15}{new string('*', (entry.Value + 4) / 5)}");

enum Opcode : byte { Push = 1, Load, Store, Add = 10, Multiply, Duplicate, JumpIfPositive = 20, Print }

readonly record struct Instruction(Opcode Opcode, object Operand = null);

class MachineException(Instruction instruction, Exception cause) : Exception($"{instruction} failed", cause);

class PrintedEventArgs : EventArgs
{
    public long Value { get; set; }
    public int StepCount { get; set; }
}

static class Assembler
{
    public static IReadOnlyList<Instruction> Assemble(string source)
    {
        var labels = new Dictionary<string, int>();
        var program = new List<Instruction>();
        foreach (string[] words in source.Split('\n').Select(line => line.Split(' ', StringSplitOptions.RemoveEmptyEntries)))
        {
            if (words is [var label] && label.EndsWith(":")) { labels.Add(label.TrimEnd(':'), program.Count); continue; }
            var opcode = (Opcode)Enum.Parse(typeof(Opcode), words[0], ignoreCase: true);
            program.Add(words switch
            {
                [_] => new(opcode),
                [_, var text] when long.TryParse(text, out long number) => new(opcode, number),
                [_, var name] => new(opcode, labels.TryGetValue(name, out int address) ? address : name),
                _ => throw new FormatException(),
            });
        }
        return program.AsReadOnly();
    }
}

class Machine
{
    readonly Stack<long> stack = new();
    readonly Dictionary<string, long> memory = new();
    public Dictionary<Opcode, int> Profile { get; } = Enum.GetValues<Opcode>().ToDictionary(opcode => opcode, _ => 0);
    public event EventHandler<PrintedEventArgs>? Printed;

    public void Run(IReadOnlyList<Instruction> program)
    {
        for (int counter = 0; counter < program.Count;)
        {
            Instruction instruction = program[counter++];
            Profile[instruction.Opcode]++;
            try { Execute(instruction, ref counter); }
            catch (InvalidOperationException error) { throw new MachineException(instruction, error); }
        }
    }

    void Execute(Instruction instruction, ref int counter)
    {
        switch (instruction)
        {
            case (Opcode.Push, long value): stack.Push(value); break;
            case (Opcode.Load, string name): stack.Push(memory[name]); break;
            case (Opcode.Store, string name): memory[name] = stack.Pop(); break;
            case (Opcode.Add, _): stack.Push(stack.Pop() + stack.Pop()); break;
            case (Opcode.Multiply, _): stack.Push(checked(stack.Pop() * stack.Pop())); break;
            case { Opcode: Opcode.Duplicate }: stack.Push(stack.Peek()); break;
            case (Opcode.JumpIfPositive, int address): if (stack.Pop() > 0) counter = address; break;
            default: Printed?.Invoke(this, new PrintedEventArgs { Value = stack.Pop(), StepCount = Profile.Values.Sum() }); break;
        }
    }
}
