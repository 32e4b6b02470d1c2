var doubled = new[] { 1 }.Select(number =>
{
    return number.Size;
});
